/** Inline requires evaluate a module when it is first used, not at start-up. */
module.exports = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
