export { BudgetScreen as default } from '@/components/budgets/BudgetScreen';
