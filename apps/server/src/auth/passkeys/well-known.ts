import type { Api } from '../../http/api';
import { HttpError } from '../../http/errors';
import type { Services } from '../../services';

const ANDROID_RELATIONS = ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'];

/** The pages that open in the app. Android has them in its manifest, from app.config.js. */
const LINKED_PAGES = [{ '/': '/invite' }, { '/': '/nearby' }];

/** The files by which iOS and Android learn that an app may use this domain's passkeys and open its links. */
export function wellKnownRoutes(app: Api, { settings }: Services): void {
  const { iosAppIds, androidPackage, androidFingerprints } = settings;
  const options = { config: { public: true }, schema: { hide: true } };

  app.get('/.well-known/apple-app-site-association', options, () => {
    if (iosAppIds.length === 0) throw new HttpError(404, 'not_found', 'IOS_APP_IDS is not set.');
    return {
      applinks: { details: [{ appIDs: iosAppIds, components: LINKED_PAGES }] },
      webcredentials: { apps: iosAppIds },
    };
  });

  app.get('/.well-known/assetlinks.json', options, () => {
    if (androidFingerprints.length === 0) throw new HttpError(404, 'not_found', 'ANDROID_FINGERPRINTS is not set.');
    const target = {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: androidFingerprints,
    };
    return [{ relation: ANDROID_RELATIONS, target }];
  });
}
