const path = require('node:path');
const Metro = require('metro');

const HOST = '127.0.0.1';
const port = Number(process.env.PORT ?? 8090);

async function startPreview() {
  const config = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
    port,
  });
  await Metro.runServer(config, {host: HOST});
  console.log(`Kinor preview: http://${HOST}:${port}`);
}

startPreview();
