export { CurrenciesScreen as default } from '@/components/currencies/CurrenciesScreen';
