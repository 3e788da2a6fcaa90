import { listCategories } from '../../database/repositories/categories';
import type { Category } from '../../types/category';
import { baseApi, createQueryFn } from './baseApi';

export const categoriesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listCategories: build.query<Category[], void>({
      queryFn: createQueryFn(({ database }) => listCategories(database)),
      providesTags: ['Category'],
    }),
  }),
});

export const { useListCategoriesQuery } = categoriesApi;
