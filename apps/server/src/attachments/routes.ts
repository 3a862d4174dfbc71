import type { Api } from '../http/api';
import type { Services } from '../services';

export function attachmentRoutes(_app: Api, _services: Services): void {}
