import type { RoutePlugin } from '../dependencies';

/** The files with which iOS and Android let the phone app use this domain's security keys. */
export const appAssociationRoutes: RoutePlugin = (server, { config }, done) => {
  const { apple, mobileAppId, androidCertFingerprints } = config.auth;
  const options = { config: { isPublic: true } };

  server.get('/.well-known/apple-app-site-association', options, () => ({
    webcredentials: { apps: apple === undefined ? [] : [`${apple.teamId}.${mobileAppId}`] },
  }));

  server.get('/.well-known/assetlinks.json', options, () =>
    androidCertFingerprints.map((fingerprint) => ({
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: mobileAppId,
        sha256_cert_fingerprints: [fingerprint],
      },
    })),
  );

  done();
};
