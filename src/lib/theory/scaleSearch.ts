import { findScales } from '@/lib/search/findScales';

export const searchScales = (query: string) => findScales(query).map(({ scale }) => scale);
