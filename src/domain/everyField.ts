/**
 * An object that names every field of `Shape`, the optional ones too, so that
 * code which copies field by field stops compiling when a field is added.
 */
export type EveryField<Shape> = {[Name in keyof Required<Shape>]: Shape[Name]};
