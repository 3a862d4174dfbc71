// The stores are then read while the router's modules run.
import './head-start';
