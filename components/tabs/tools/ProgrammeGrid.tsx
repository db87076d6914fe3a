export function ProgrammeGrid() {
    return null;
}
