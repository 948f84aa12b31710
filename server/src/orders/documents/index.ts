export { documentRoutes as orderDocuments } from './routes';
