export { VisionBoardScreen as default } from '@/components/goals/VisionBoardScreen';
