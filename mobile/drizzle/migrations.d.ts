/** The type of migrations.js, which drizzle-kit generates: each SQL file's text, oldest first. */
declare const bundle: { migrations: Record<string, string> };
export default bundle;
