export { ERROR_MESSAGES as default } from '@fruit/domain/errors/codes';
