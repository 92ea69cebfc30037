/** What jsPDF loads to draw HTML, SVG and PNG. The report has none of those, so both bundlers leave them out. */
module.exports = ['canvg', 'dompurify', 'fast-png', 'html2canvas'];
