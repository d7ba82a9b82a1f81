import { ResultsScreen } from '@/features/optimize/results-screen';
import { teamRoute } from '@/features/shell/team-route';

export default teamRoute(ResultsScreen);
