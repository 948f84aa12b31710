export { companyRoutes as companies } from './routes';
