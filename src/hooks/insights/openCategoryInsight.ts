import { router } from 'expo-router';

export function openCategoryInsight(categoryId: string): void {
  router.push({ pathname: '/insights/categories/[categoryId]', params: { categoryId } });
}
