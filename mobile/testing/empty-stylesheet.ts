// Substitutes for global.css, which only Metro can compile.
export {};
