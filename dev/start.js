const {existsSync} = require('node:fs');
const concurrently = require('concurrently');

const commands = [
  {name: 'metro', command: 'npm start -- --no-interactive'},
  {name: 'preview', command: 'npm run preview'},
];

console.log(`Browser preview   http://localhost:${process.env.PREVIEW_PORT ?? 8090}`);
console.log(`Metro for phones  http://localhost:${process.env.RCT_METRO_PORT ?? 8081}`);

if (existsSync('server/node_modules')) {
  commands.push({name: 'server', command: 'npm run dev --prefix server'});
  console.log(`Friends server    http://localhost:${process.env.PORT ?? 3000}`);
} else {
  console.log(
    'Friends server    not started: run `npm ci --prefix server` to install its packages',
  );
}

concurrently(commands, {killOthersOn: 'failure'}).result.catch(() => {
  // concurrently has already printed the command that failed.
  process.exitCode = 1;
});
