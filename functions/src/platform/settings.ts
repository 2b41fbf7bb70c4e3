/** Returns the environment variable `name`, or throws an error that names it. */
export function requireSetting(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`Missing setting ${name}. See docs/deployment.md.`);
  }
  return value;
}
