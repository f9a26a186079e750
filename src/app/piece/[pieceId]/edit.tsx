export { EditPieceScreen as default } from '@/features/bench/piece/PieceFormScreen';
