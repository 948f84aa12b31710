export { teamRoutes as team } from './routes';
