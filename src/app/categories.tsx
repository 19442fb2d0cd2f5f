export { CategoriesPage as default } from '../components/categories/categories-page';
