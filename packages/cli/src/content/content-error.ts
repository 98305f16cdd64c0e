import { z } from 'zod';

export type FieldPath = readonly PropertyKey[];

/** Faults in the content files. Each problem names its file and field. */
export class ContentError extends Error {
  readonly problems: string[];

  constructor(problems: string[]) {
    const distinctProblems = [...new Set(problems)];
    super(distinctProblems.join('\n'));
    this.name = 'ContentError';
    this.problems = distinctProblems;
  }
}

/** A position in a content file. */
export class FieldLocation {
  readonly filePath: string;
  readonly fieldPath: FieldPath;

  constructor(filePath: string, fieldPath: FieldPath = []) {
    this.filePath = filePath;
    this.fieldPath = fieldPath;
  }

  getChild(...fieldPath: FieldPath): FieldLocation {
    return new FieldLocation(this.filePath, [...this.fieldPath, ...fieldPath]);
  }

  formatProblem(message: string): string {
    return [this.filePath, z.core.toDotPath(this.fieldPath), message].filter(Boolean).join(': ');
  }

  createError(message: string): ContentError {
    return new ContentError([this.formatProblem(message)]);
  }
}

/** Reports the issues of the union option that came closest, which is more specific than "Invalid input". */
function formatIssue(issue: z.core.$ZodIssue, parentLocation: FieldLocation): string[] {
  const location = parentLocation.getChild(...issue.path);
  if (issue.code !== 'invalid_union' || issue.errors.length === 0) return [location.formatProblem(issue.message)];
  const closestIssues = issue.errors.reduce((closest, issues) => (issues.length < closest.length ? issues : closest));
  return closestIssues.flatMap((childIssue) => formatIssue(childIssue, location));
}

export function parseField<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  location: FieldLocation,
): z.infer<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw new ContentError(result.error.issues.flatMap((issue) => formatIssue(issue, location)));
  return result.data;
}
