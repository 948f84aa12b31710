export { orderHistory } from './routes';
