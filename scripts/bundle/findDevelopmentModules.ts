const DEVELOPMENT_DIRECTORY_PATTERN = /^[\\/]?(dev|tests)[\\/]/;

/**
 * Returns the source map entries that are under dev/ or tests/.
 * Metro writes an entry either as an absolute path or relative to projectRoot.
 */
export function findDevelopmentModules(sources: string[], projectRoot: string): string[] {
  return sources.filter(source =>
    DEVELOPMENT_DIRECTORY_PATTERN.test(source.replace(projectRoot, '')),
  );
}
