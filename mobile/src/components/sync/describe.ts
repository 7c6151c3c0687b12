export { scoreLine, teamName } from '@/components/scoring/format';
