/** The type of the index that drizzle-kit generates: each migration's SQL, in order. */
declare const generatedMigrations: { migrations: Record<string, string> };
export default generatedMigrations;
