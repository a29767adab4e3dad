import { nanoid, original } from "@reduxjs/toolkit";

/**
 * A table's rows without Immer's proxies. Searching a draft wraps every row it passes, which costs
 * tens of milliseconds on a large table, so those reducers read the plain rows and return a new list.
 * They `freeze` it, which tells Immer not to walk through it either.
 */
export const plainRows = <Row>(draft: Row[]) => original<unknown[]>(draft) as Row[];

/** Short, because ten years hold 150,000 of them; 72 random bits still never collide. */
export const newRowId = () => nanoid(12);
