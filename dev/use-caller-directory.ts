// npm runs scripts in the repository's root. A CLI's relative arguments refer to the caller's directory.
process.chdir(process.env.INIT_CWD ?? '.');
