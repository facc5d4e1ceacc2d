import { router } from 'expo-router';

export function openTransaction(transactionId: string): void {
  router.push({ pathname: '/transactions/[transactionId]', params: { transactionId } });
}
