export { MerchantRulesScreen as default } from '@/components/merchants/MerchantRulesScreen';
