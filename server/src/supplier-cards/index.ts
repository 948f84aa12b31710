export { supplierCardRoutes as supplierCards } from './routes';
