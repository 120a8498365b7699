const Metro = require('metro');

async function startPreview() {
  const config = await Metro.loadConfig({ config: require.resolve('./metro.config') });
  await Metro.runServer(config, { host: 'localhost' });
  console.log(`Phone preview: http://localhost:${config.server.port}`);
}

startPreview();
