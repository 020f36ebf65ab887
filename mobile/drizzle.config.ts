import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  // This driver makes drizzle-kit write migrations.js, which bundles the SQL files.
  driver: 'expo',
  casing: 'snake_case',
  schema: './src/db/schema.ts',
  out: './drizzle',
});
