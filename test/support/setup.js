const { configure } = require('@testing-library/react-native');

// Screens talk to a real HTTP server, which can take longer than the default of one second.
configure({ asyncUtilTimeout: 15_000 });
