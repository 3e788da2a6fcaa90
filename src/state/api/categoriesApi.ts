import {
  listCategories,
  restoreCategoryRow,
  type CategoryRow,
} from '../../database/repositories/categories';
import {
  getCategoryUsage,
  listCategoriesByUsage,
  type CategoryUsage,
} from '../../database/repositories/categoryUsage';
import { deleteCategory, saveCategory, type DeleteCategoryInput } from '../../services/categories';
import type { Category } from '../../types/category';
import { baseApi, createQueryFn } from './baseApi';

export const categoriesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listCategories: build.query<Category[], void>({
      queryFn: createQueryFn(({ database }) => listCategories(database)),
      providesTags: ['Category'],
    }),
    listCategoriesByUsage: build.query<Category[], void>({
      queryFn: createQueryFn(({ database, clock }) =>
        listCategoriesByUsage(database, clock.getCurrentTime()),
      ),
      providesTags: ['Category', 'Transaction'],
    }),
    getCategoryUsage: build.query<CategoryUsage, string>({
      queryFn: createQueryFn(({ database }, categoryId) => getCategoryUsage(database, categoryId)),
      providesTags: ['Transaction', 'Reminder', 'Budget'],
    }),
    saveCategory: build.mutation<'saved' | 'duplicateName', Category>({
      queryFn: createQueryFn(saveCategory),
      invalidatesTags: ['Category'],
    }),
    deleteCategory: build.mutation<CategoryRow, DeleteCategoryInput>({
      queryFn: createQueryFn(deleteCategory),
      invalidatesTags: ['Category', 'Transaction', 'Reminder', 'Budget'],
    }),
    restoreCategory: build.mutation<void, CategoryRow>({
      queryFn: createQueryFn(({ database }, row) => restoreCategoryRow(database, row)),
      invalidatesTags: ['Category'],
    }),
  }),
});

export const {
  useListCategoriesQuery,
  useListCategoriesByUsageQuery,
  useLazyGetCategoryUsageQuery,
  useSaveCategoryMutation,
  useDeleteCategoryMutation,
  useRestoreCategoryMutation,
} = categoriesApi;
