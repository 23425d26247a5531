export { useOpenViewer } from '@/components/hooks/useOpenViewer';
