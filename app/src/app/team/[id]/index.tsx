import { TeamScreen } from '@/features/teams/team-screen';
import { teamRoute } from '@/features/shell/team-route';

export default teamRoute(TeamScreen);
