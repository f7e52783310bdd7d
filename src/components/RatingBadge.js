import { getRatingTone } from '../utils/risk';
import { Badge } from './Badge';

export function RatingBadge({ rating, style }) {
  return <Badge label={`Risk: ${rating}`} tone={getRatingTone(rating)} style={style} />;
}
