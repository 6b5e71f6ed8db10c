// Bundles drizzle-kit's SQL as JSON, which Metro, Jest and Node all load with no extra setup.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const migrations = readMigrationFiles({ migrationsFolder: 'drizzle' }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);

writeFileSync('src/db/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);
