export { NewPieceScreen as default } from '@/features/bench/piece/PieceFormScreen';
