import type { NewProduct, Product } from '@fruit/domain/catalog/schema';
import { http } from './http';

export const fetchProducts = () => http.all<Product>('/products');

export const createProduct = (product: NewProduct) => http.post<Product>('/products', product);
