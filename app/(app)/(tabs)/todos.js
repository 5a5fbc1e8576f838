export { TodosScreen as default } from '../../../src/features/todos/screens/TodosScreen';
