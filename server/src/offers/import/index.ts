export { priceListRoutes as priceLists } from './routes';
