import { startBuildServer } from './buildServer';

const [, , port] = process.argv;

startBuildServer(Number(port));
