import enAuth from '../../locales/en/auth.json';
import enCalendar from '../../locales/en/calendar.json';
import enChats from '../../locales/en/chats.json';
import enCommon from '../../locales/en/common.json';
import enDigest from '../../locales/en/digest.json';
import enErrors from '../../locales/en/errors.json';
import enHome from '../../locales/en/home.json';
import enImport from '../../locales/en/import.json';
import enItems from '../../locales/en/items.json';
import enPins from '../../locales/en/pins.json';
import enSearch from '../../locales/en/search.json';
import enSettings from '../../locales/en/settings.json';
import enShare from '../../locales/en/share.json';
import enSource from '../../locales/en/source.json';
import enSpaces from '../../locales/en/spaces.json';
import enTodos from '../../locales/en/todos.json';
import heAuth from '../../locales/he/auth.json';
import heCalendar from '../../locales/he/calendar.json';
import heChats from '../../locales/he/chats.json';
import heCommon from '../../locales/he/common.json';
import heDigest from '../../locales/he/digest.json';
import heErrors from '../../locales/he/errors.json';
import heHome from '../../locales/he/home.json';
import heImport from '../../locales/he/import.json';
import heItems from '../../locales/he/items.json';
import hePins from '../../locales/he/pins.json';
import heSearch from '../../locales/he/search.json';
import heSettings from '../../locales/he/settings.json';
import heShare from '../../locales/he/share.json';
import heSource from '../../locales/he/source.json';
import heSpaces from '../../locales/he/spaces.json';
import heTodos from '../../locales/he/todos.json';

export const resources = {
  en: {
    auth: enAuth,
    calendar: enCalendar,
    chats: enChats,
    common: enCommon,
    digest: enDigest,
    errors: enErrors,
    home: enHome,
    import: enImport,
    items: enItems,
    pins: enPins,
    search: enSearch,
    settings: enSettings,
    share: enShare,
    source: enSource,
    spaces: enSpaces,
    todos: enTodos,
  },
  he: {
    auth: heAuth,
    calendar: heCalendar,
    chats: heChats,
    common: heCommon,
    digest: heDigest,
    errors: heErrors,
    home: heHome,
    import: heImport,
    items: heItems,
    pins: hePins,
    search: heSearch,
    settings: heSettings,
    share: heShare,
    source: heSource,
    spaces: heSpaces,
    todos: heTodos,
  },
};
