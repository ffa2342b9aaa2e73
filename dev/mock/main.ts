import { createMockApp } from './createMockApp';

const host = process.env.HOST ?? '127.0.0.1';
const port = Number(process.env.PORT ?? 3000);

createMockApp().listen(port, host, (error) => {
  if (error) throw error;
  console.log(`The mock server listens on ${host}:${port}. Its data resets when it restarts.`);
});
