const {execFileSync} = require('node:child_process');

/** Runs Tailwind as Metro would for a phone. The test workers inherit the result. */
module.exports = () => {
  process.env.PHONE_CSS = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      env: {...process.env, NATIVEWIND_OS: 'ios'},
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
};
