import type { Api } from '../http/api';
import type { Services } from '../services';

export function chatRoutes(_app: Api, _services: Services): void {}
