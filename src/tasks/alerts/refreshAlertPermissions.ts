import type {AlertPermissions} from '../../services/notificationScheduler';
import type {AppContext} from '../appContext';

export async function refreshAlertPermissions({
  services,
  stores,
}: AppContext): Promise<AlertPermissions> {
  const permissions = await services.notificationScheduler.getPermissions();
  stores.alertStatus.setState({permissions});
  return permissions;
}
