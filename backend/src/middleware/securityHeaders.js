import helmet from 'helmet';

// A tile address may start with "{s}.", which stands for any of several hosts.
const originOf = (address) => (address ? [new URL(address).origin.replace('{s}', '*')] : []);

/** The web app may reach this server, the operator's map tiles and their Sentry, and nothing else. */
export const securityHeaders = ({ mapTileUrl, sentryDsn }) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', ...originOf(mapTileUrl)],
        connectSrc: ["'self'", 'blob:', 'data:', ...originOf(sentryDsn)],
        frameSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // It would blank the page on a plain-HTTP office network.
        upgradeInsecureRequests: null,
      },
    },
  });
