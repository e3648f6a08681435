import fc from "fast-check";

const DEFAULT_SEED = 20270109;

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? DEFAULT_SEED) });
