export { apiClient, FIXED_CODE } from '../src/demo/apiClient.js';
