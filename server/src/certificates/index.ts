export { certificateRoutes as certificates } from './routes';
