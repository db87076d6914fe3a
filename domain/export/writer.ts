import type { Bytes } from "@/domain/archive/bytes";
import type { Entities, EntityName } from "@/domain/entities/entities";
import type { Progress } from "@/domain/work/progress";

export type ExportFormat = "csv" | "json";

/** Turns each page into bytes as it comes, so the records are never all in memory. */
export interface ExportWriter {
    /** Pages come entity by entity, and each entity has at least an empty one. */
    add<Name extends EntityName>(
        name: Name,
        page: Entities[Name][]
    ): void | Promise<void>;
    finish(progress: Progress): Promise<Bytes>;
}
