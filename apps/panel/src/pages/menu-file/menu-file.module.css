/* Room for the panel's header, and for the file's name and buttons above the preview. */
.revealed {
  scroll-margin-top: 180px;
}
