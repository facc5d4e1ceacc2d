export { MoneyFlowScreen as default } from '@/components/money-flow/MoneyFlowScreen';
